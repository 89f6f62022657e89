import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/cards/Card';
import {showToast} from '../../../components/feedback/showToast';
import {Column} from '../../../components/layout/Column';
import {AppText} from '../../../components/text/AppText';
import {Caption} from '../../../components/text/Caption';
import {SPACING} from '../../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../../constants/typography';
import {usePlatform} from '../../../hooks/usePlatform';

export function InviteCard({workspace}) {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const {name, code} = workspace;

  function shareInvitation() {
    sharing
      .shareText(t('account.invite.text', {name, code}))
      .catch(() => showToast(t('account.invite.failed'), 'error'));
  }

  return (
    <Card>
      <Column gap="xs" align="center">
        <Caption>{t('account.workspaceCode')}</Caption>
        <AppText
          variant="number"
          color="primaryText"
          selectable
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          aria-label={[...code].join(' ')}
          style={styles.code}
        >
          {code}
        </AppText>
        <Caption align="center">{t('account.invite.message')}</Caption>
      </Column>
      <Button icon="share-variant-outline" label={t('account.invite.action')} onPress={shareInvitation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {letterSpacing: SPACING.xs},
});
