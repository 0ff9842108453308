import { useState, type ReactNode } from 'react';

import { NewBoardSheet } from '@/features/boards/NewBoardSheet';
import { DescribeScreen } from '@/features/drafting/DescribeScreen';
import { starterExamples } from '@/features/library/examples';

export default function DescribeRoute(): ReactNode {
  const [blank, setBlank] = useState(false);
  return (
    <>
      <DescribeScreen onStartBlank={() => setBlank(true)} />
      {blank && <NewBoardSheet examples={starterExamples()} onClose={() => setBlank(false)} />}
    </>
  );
}
