import {
  countOf,
  formatContainerNo,
  formatYardTime,
  type OrderSummary,
  serviceName,
  type Yard,
} from '@/domain';
import { CODE_MINUTES } from '../auth/codes';
import type { Letter } from './mailer';

export function codeText({ companyName }: Yard, code: string): string {
  return `Your ${companyName} sign-in code is ${code}. It is good for ${CODE_MINUTES} minutes.`;
}

export function codeMail(yard: Yard, code: string): Letter {
  return {
    subject: `Your ${yard.companyName} sign-in code`,
    text: `${codeText(yard, code)}\n\nIf you did not ask for it, you can ignore this message.\n`,
  };
}

export function reminderMail(
  yard: Yard,
  publicUrl: string,
  orders: readonly OrderSummary[],
): Letter {
  const entries = orders.map((order) =>
    [
      `${order.reference} · ${formatContainerNo(order.containerNo)} · ${serviceName(order)}`,
      `For ${order.customerName}, planned ${formatYardTime(order.plannedTime, yard.timeZone)}`,
      `${publicUrl}/order/${order.id}`,
    ].join('\n'),
  );
  return {
    subject: `${yard.companyName}: ${countOf(orders.length, 'order')} waiting for you`,
    text: [
      'Still waiting in your Inbox:',
      ...entries,
      'You can turn these reminders off in Profile.\n',
    ].join('\n\n'),
  };
}
