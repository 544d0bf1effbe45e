import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { color } from '@/constants/tokens';
import { formatCount, formatNumber } from '@/domain/format';
import type { RowNotice } from '@/domain/import/problems';

import { ShortList } from './short-list';

interface Props {
  title: string;
  notices: RowNotice[];
  caution?: boolean;
}

export function NoticeList({ title, notices, caution }: Props) {
  if (notices.length === 0) return null;
  return (
    <Card style={caution && { backgroundColor: color.cautionTint }}>
      <AppText variant="heading" role="heading">
        {formatCount(new Set(notices.map(({ row }) => row)).size, 'row')} {title}
      </AppText>
      <ShortList items={notices} first={caution ? 5 : 3}>
        {(shown) =>
          shown.map(({ row, reason }, index) => (
            <AppText key={index} variant="caption" color={caution ? color.text : undefined}>
              <AppText variant="small">Row {formatNumber(row)}: </AppText>
              {reason}
            </AppText>
          ))
        }
      </ShortList>
      {caution && (
        <AppText variant="small" color={color.caution}>
          They come in as they are, unless you correct the file first.
        </AppText>
      )}
    </Card>
  );
}
