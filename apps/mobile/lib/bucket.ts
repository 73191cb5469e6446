/** Spreads texts evenly over `count` buckets. */
export function bucketOf(text: string, count: number): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (hash * 131 + text.charCodeAt(index)) % 1_000_003;
  return hash % count;
}
