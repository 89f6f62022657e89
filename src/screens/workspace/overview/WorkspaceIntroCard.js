import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/cards/Card';
import {CenteredMessage} from '../../../components/feedback/CenteredMessage';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Caption} from '../../../components/text/Caption';
import {selectNeedsSignIn} from '../../../redux/selectors/connectionSelectors';
import {useSignInSteps} from '../account/useSignInSteps';

/** Shown while the phone has no workspace. */
export function WorkspaceIntroCard() {
  const {t} = useTranslation();
  const needsSignIn = useSelector(selectNeedsSignIn);
  const openNextStep = useSignInSteps();
  return (
    <Card>
      <CenteredMessage
        graphic={<Illustration name="workspace" heightRatio={0.12} />}
        title={t('account.intro.title')}
        titleVariant="subtitle"
        message={t('account.intro.message')}
      />
      <Button
        label={t(needsSignIn ? 'account.signIn.title' : 'account.chooser.title')}
        onPress={openNextStep}
      />
      {needsSignIn && <Caption align="center">{t('account.intro.optional')}</Caption>}
    </Card>
  );
}
