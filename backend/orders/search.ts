import { type SQL, sql } from 'drizzle-orm';
import { type Order, searchKey, type Viewer } from '@/domain';
import { containing } from '../db/select';

/**
 * A trigram index finds one or two characters only at the start of a word. So each pair of
 * characters in an order's terms is also stored as a word, and a short search looks for that.
 */
const SHORT = 2;

function pairsIn(word: string): string[] {
  return [...word].map((_, place, characters) => characters.slice(place, place + SHORT).join(''));
}

/** All that an order is found by, except for its customer's name, which can change. */
export function searchTerms({
  containerNo,
  reference,
  station,
  origin,
  destination,
}: Order): string {
  const words = [containerNo, reference, station, origin, destination].flatMap((term) =>
    term ? [searchKey(term)] : [],
  );
  return [...words, ...new Set(words.flatMap(pairsIn))].join(' ');
}

/** The ways for `orders o` to match what was typed, if anything was. */
export function matching(viewer: Viewer, typed: string | undefined): SQL[] | undefined {
  const key = typed && searchKey(typed);
  if (!key) return undefined;
  const anywhere = containing(typed);
  const inTerms = [...key].length > SHORT ? anywhere : anywhere.replace('%', '% ');
  const byTerms = sql`o.number in (select number from order_search where terms like ${inTerms})`;
  // A person's key is their name, then their email and phone. Only the whole has an index.
  const byCustomer = sql`o.customer_id in (select id from users
    where search_key like ${anywhere} and strpos(split_part(search_key, ' ', 1), ${key}) <> 0)`;
  // A customer's own name would match every one of their orders.
  return viewer.role === 'customer' ? [byTerms] : [byTerms, byCustomer];
}
