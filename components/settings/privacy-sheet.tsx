import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { IconBadge } from '@/components/common/icon';
import { Page, PageBody } from '@/components/common/page';
import { Row } from '@/components/common/row';
import { useGoBack } from '@/hooks/use-go-back';
import { backendAddress } from '@/services/backend/address';

const sectionsFor = (server: string) =>
  [
    {
      icon: 'phone-portrait',
      title: 'On this device',
      paragraphs: [
        'Your projects, drafts, tasks, sessions, settings and support messages, with the timer, forms that you have not saved, and your sign-in. Your work stays here when you sign out, hidden from other accounts.',
        'A backup of your phone can include all of this. A copy of a file that you export or import can stay in the app’s cache.',
      ],
    },
    {
      icon: 'cloud',
      title: 'On the server',
      paragraphs: [
        `The app syncs with ${server}, and whoever runs that server can read what it holds: your e-mail address, projects, drafts, tasks, sessions, settings, subscription and support messages. A session includes its notes, place, location and time zone.`,
        'Your password is kept only as a hash, as are your sign-ins and a random key for each of your devices.',
      ],
    },
    {
      icon: 'location',
      title: 'Location',
      paragraphs: [
        'If you allow it, one position is saved with a session that you time, or to which you add your location. The app never follows you in the background.',
      ],
    },
    {
      icon: 'eye-off',
      title: 'No tracking',
      paragraphs: [
        'The app has no advertising and no analytics, and never reads your manuscript. Reset codes and support messages travel by e-mail. A message names your device and the app’s version only if you attach them.',
      ],
    },
    {
      icon: 'trash',
      title: 'Deleting',
      paragraphs: [
        'What you delete is kept out of sight for 30 days, so that your other devices hear of it. After that the server keeps only its id.',
        'Deleting your account in Settings erases it from the server and this device at once, and from other devices when they next connect. The server keeps a hash of its random id, to tell them. Backups, e-mail that has been sent and your own exports are not reached.',
      ],
    },
  ] as const;

/** Says what is stored and where. Change it whenever that changes. */
export function PrivacySheet() {
  const goBack = useGoBack();
  return (
    <Page title="Privacy" subtitle="What is stored, and where" onBack={goBack} sheet>
      {/* It has nothing to press, so a keyboard needs another way to scroll it. */}
      <PageBody tabIndex={0}>
        {sectionsFor(backendAddress().replace(/^\w+:\/\//, '')).map(({ icon, title, paragraphs }) => (
          <Card key={title}>
            <Row gap="md">
              <IconBadge name={icon} />
              <AppText variant="heading" role="heading" fill>
                {title}
              </AppText>
            </Row>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        ))}
      </PageBody>
    </Page>
  );
}
