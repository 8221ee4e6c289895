import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { scanClosed, selectScan } from '../../state/slices/scanSlice';
import CandidateReview from './CandidateReview';
import NoDatesFound from './NoDatesFound';
import ScanNotFound from './ScanNotFound';

export default function ReviewScreen() {
  const dispatch = useDispatch();
  const scan = useSelector(selectScan);
  const scanId = scan?.id;

  // However the screen is left, closing the scan deletes its photo unless it was saved.
  useEffect(() => {
    if (!scanId) return undefined;
    return () => dispatch(scanClosed(scanId));
  }, [dispatch, scanId]);

  if (!scan) return <ScanNotFound />;
  if (scan.candidates.length === 0) return <NoDatesFound scan={scan} />;
  return <CandidateReview key={scan.id} scan={scan} />;
}
