import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CloudAccount } from '@/hooks/backup/useCloudAccount';
import { useProblemText } from '@/hooks/backup/useProblemText';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { CloudCopy } from '@/services/cloud';
import { signIn, signOut } from '@/store/backup/cloudAccount';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { KakaoButton } from './KakaoButton';

interface CloudSectionProps {
  account: CloudAccount;
  /** Above the Kakao button. */
  invitation: string;
  children: (copies: CloudCopy[]) => ReactNode;
}

function CloudContent({ account, invitation, children }: CloudSectionProps) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { status, change, refresh } = account;
  switch (status.is) {
    case 'ready':
      return children(status.copies);
    case 'unreachable':
      return (
        <Banner tone="warning" icon="cloud-off-outline" message={problemText(status.error)}>
          <Button
            compact
            variant="tinted"
            tone="warning"
            label={t('common.retry')}
            onPress={refresh}
          />
        </Banner>
      );
    case 'signedOut':
    case 'expired':
      return (
        <Card className="gap-3">
          <Text size="label" color={status.is === 'expired' ? 'warning' : 'muted'}>
            {status.is === 'expired' ? t('backup.problems.signedOut') : invitation}
          </Text>
          <KakaoButton onPress={() => change(signIn())} />
        </Card>
      );
    default:
      return (
        <RowGroup>
          <ListRow icon="cloud-sync-outline" tone="neutral" title={t('cloud.loading')} />
        </RowGroup>
      );
  }
}

/** Takes her through signing in, and shows its children once the cloud has answered. */
export function CloudSection(props: CloudSectionProps) {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const { showSuccess } = useFeedback();
  const { status, change } = props.account;

  async function leave() {
    if (await change(signOut())) showSuccess(t('cloud.signedOut'));
  }

  return (
    <Section
      title={t('cloud.title')}
      trailing={
        ['loading', 'unreachable', 'ready'].includes(status.is) && (
          <Button
            compact
            variant="quiet"
            tone="neutral"
            className="-my-3 -mr-2.5"
            label={t('cloud.signOut')}
            onPress={leave}
          />
        )
      }
    >
      {cloud ? (
        <CloudContent {...props} />
      ) : (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('cloud.notSetUp')} />
      )}
    </Section>
  );
}
