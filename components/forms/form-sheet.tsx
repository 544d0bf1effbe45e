import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedText } from '@/components/common/app-text';
import { useToastsAbove } from '@/components/common/foot-height';
import { KeyboardStickyView } from '@/components/common/keyboard';
import { column, Page, PageBody } from '@/components/common/page';
import { color, line, space } from '@/constants/tokens';
import { goBack } from '@/hooks/navigation';

import { SummaryArea } from './form-summary';
import { SubmitButton, type SubmitProps } from './submit-button';
import { ErrorAnchors } from './use-error-anchor';
import { useScrollToError } from './use-scroll-to-error';

interface Props extends SubmitProps {
  title: string;
  subtitle?: string;
  /** Stays in view above the main button. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A form whose main button stays at the foot, clear of the keyboard. */
export function FormSheet({ title, subtitle, summary, children, ...submit }: Props) {
  const insets = useSafeAreaInsets();
  const [footHeight, setFootHeight] = useState(0);
  const { anchors, scroller, content } = useScrollToError(submit.submission.refusals);
  useToastsAbove(footHeight);
  return (
    <Page title={title} subtitle={subtitle} onBack={goBack} sheet>
      <PageBody
        ref={scroller}
        keyboardGap={footHeight + space.xl}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      >
        <View ref={content} collapsable={false} style={styles.cards}>
          <ErrorAnchors value={anchors}>{children}</ErrorAnchors>
        </View>
      </PageBody>
      <PinnedText>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
            style={[styles.foot, { paddingBottom: insets.bottom + space.md }]}
          >
            <View style={[column.centred, styles.footColumn]}>
              {summary && <SummaryArea>{summary}</SummaryArea>}
              <SubmitButton {...submit} />
            </View>
          </View>
        </KeyboardStickyView>
      </PinnedText>
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  foot: {
    paddingTop: space.md,
    borderTopWidth: line.thin,
    borderColor: color.border,
    backgroundColor: color.card,
  },
  footColumn: { gap: space.sm },
});
