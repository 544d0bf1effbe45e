import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { formatCount, formatNumber } from '@/domain/format';
import type { RowNotice } from '@/domain/import/problems';

import { ShortList } from './short-list';

export function NoticeList({ title, notices }: { title: string; notices: RowNotice[] }) {
  if (notices.length === 0) return null;
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {formatCount(new Set(notices.map(({ row }) => row)).size, 'row')} {title}
      </AppText>
      <ShortList items={notices} first={3}>
        {(shown) =>
          shown.map(({ row, reason }, index) => (
            <AppText key={index} variant="caption">
              <AppText variant="small">Row {formatNumber(row)}: </AppText>
              {reason}
            </AppText>
          ))
        }
      </ShortList>
    </Card>
  );
}
