import type { Page } from '@estate/contract';

const encoder = new TextEncoder();
const kept = new WeakMap<object, Uint8Array>();

const PAGE_START = encoder.encode('{"items":[');

/** Encodes an item that many pages will hold, once. It must not change afterwards. */
export function keepEncoded<Item extends object>(item: Item): Item {
  // Not a Buffer, which would keep its whole pool alive.
  kept.set(item, encoder.encode(`,${JSON.stringify(item)}`));
  return item;
}

/** As bytes, since a string would be encoded once for its length and again for the socket. */
export function encodeReply(reply: object): Buffer {
  const { items, ...rest } = reply as Partial<Page<object>>;
  if (!items?.some((item) => kept.has(item))) return Buffer.from(JSON.stringify(reply));

  const parts = items.map((item) => kept.get(item) ?? Buffer.from(`,${JSON.stringify(item)}`));
  parts[0] = (parts[0] as Uint8Array).subarray(','.length);
  return Buffer.concat([PAGE_START, ...parts, Buffer.from(`],${JSON.stringify(rest).slice('{'.length)}`)]);
}
