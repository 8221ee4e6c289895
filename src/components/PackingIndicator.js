import AllPackedMark from './AllPackedMark';
import ProgressRing from './ProgressRing';
import SpringOnChange from './SpringOnChange';

/** A progress ring, the all-packed mark when complete, and nothing without supplies. */
export default function PackingIndicator({ progress, color }) {
  const { checkedCount, totalCount, isAllPacked } = progress;
  if (totalCount === 0) return null;
  return (
    <SpringOnChange isActive={isAllPacked} initialScale={0.4} initialDegrees={-20}>
      {isAllPacked ? (
        <AllPackedMark />
      ) : (
        <ProgressRing checkedCount={checkedCount} totalCount={totalCount} color={color} />
      )}
    </SpringOnChange>
  );
}
