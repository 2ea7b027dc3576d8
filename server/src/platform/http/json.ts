const encoder = new TextEncoder();
const kept = new WeakMap<object, Uint8Array>();

/** Encodes an item of a list ahead of the reply, such as one that many pages will hold. It must not change afterwards. */
export function keepEncoded<Item extends object>(item: Item): Item {
  // Not a Buffer, which would keep its whole pool alive.
  kept.set(item, encoder.encode(`,${JSON.stringify(item)}`));
  return item;
}

/** Of an item that is kept encoded. */
export const bytesIn = (item: object): number => kept.get(item)?.length ?? 0;

/** As bytes, since a string would be encoded once for its length and again for the socket. */
export function encodeReply(reply: object): Buffer {
  const name = 'replies' in reply ? 'replies' : 'items';
  const { [name]: items, ...rest } = reply as Record<string, object[] | undefined>;
  if (!items?.some((item) => kept.has(item))) return Buffer.from(JSON.stringify(reply));

  const parts = items.map((item) => kept.get(item) ?? Buffer.from(`,${JSON.stringify(item)}`));
  parts[0] = (parts[0] as Uint8Array).subarray(','.length);
  const [start, end] = [`{"${name}":[`, `],${JSON.stringify(rest).slice('{'.length)}`];
  return Buffer.concat([Buffer.from(start), ...parts, Buffer.from(end)]);
}
