import { z } from '@hono/zod-openapi';
import {
  CONDITIONS,
  CONTAINER_FACES,
  DAMAGE_KINDS,
  type Milestone,
  MILESTONE_TYPES,
  PHOTO_LABELS,
  PHOTO_SOURCES,
} from '@/domain';
import { id, instant, typedInstant, typedText } from '../http/schemas';

const condition = z.enum(CONDITIONS).nullable();
const photoDetail = z.object({
  label: z.enum(PHOTO_LABELS).nullable(),
  source: z.enum(PHOTO_SOURCES).nullable(),
});
const mark = z.object({
  face: z.enum(CONTAINER_FACES),
  kind: z.enum(DAMAGE_KINDS),
  photoIndex: z.int().nullable().default(null),
});
const endorsement = z.object({ byId: id, byName: z.string(), at: instant, reason: z.string() });

const facts = z.object({
  occurredAt: instant,
  condition,
  description: typedText,
  sealNo: typedText.nullable(),
  truckPlate: typedText.nullable(),
  yardSlot: typedText.nullable(),
});

export const milestone: z.ZodType<Milestone> = facts
  .extend({
    id,
    orderId: id,
    type: z.enum(MILESTONE_TYPES),
    receivedAt: instant,
    recordedBy: id,
    recordedByName: z.string(),
    photoUrls: z.array(z.string()),
    photos: z.array(photoDetail.extend({ url: z.string(), sha256: z.string() })),
    marks: z.array(mark),
    corrections: z.array(endorsement.extend({ before: facts.partial(), after: facts.partial() })),
    setAside: endorsement.nullable(),
  })
  .openapi('Milestone');

export const recordForm = facts.partial().extend({
  id,
  type: z.enum(MILESTONE_TYPES),
  occurredAt: typedInstant,
  description: typedText.nullish(),
  photoUrls: z.array(typedText),
  photoDetails: z.array(photoDetail.partial()).optional(),
  marks: z.array(mark).optional(),
});

export const reasonForm = z.object({ reason: typedText });
export const handInForm = recordForm.extend(reasonForm.shape);
export const correctionForm = facts
  .extend({ occurredAt: typedInstant })
  .partial()
  .extend(reasonForm.shape);
