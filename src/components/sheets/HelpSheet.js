import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../hooks/usePlatform';
import {createSupportMailUrl} from '../../services/createSupportMailUrl';
import {Button} from '../buttons/Button';
import {NumberDisc} from '../cards/NumberDisc';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {TitleBlock} from '../text/TitleBlock';
import {ConfirmationSheet} from './ConfirmationSheet';
import {SheetLayout} from './SheetLayout';

export function HelpSheet({routeName}) {
  const {t, i18n} = useTranslation();
  const {deviceInfo, links, settings} = usePlatform();
  const [unopenedAddress, setUnopenedAddress] = useState(null);
  const {title, intro, steps} = t(`help.${routeName}`, {returnObjects: true});

  function openWebsite() {
    links.openUrl(settings.websiteUrl).catch(() => setUnopenedAddress(settings.websiteUrl));
  }

  function openSupportMail() {
    const {supportEmail} = settings;
    const subject = t('common.support.subject');
    const url = createSupportMailUrl({supportEmail, subject, deviceInfo, routeName, language: i18n.language});
    links.openUrl(url).catch(() => setUnopenedAddress(supportEmail));
  }

  if (unopenedAddress) {
    return (
      <ConfirmationSheet
        icon="link-variant-off"
        title={t('common.support.openFailedTitle')}
        message={t('common.support.openFailedMessage', {address: unopenedAddress})}
      />
    );
  }

  return (
    <SheetLayout
      title={title}
      buttons={
        <>
          <Button variant="outlined" label={t('common.support.website')} onPress={openWebsite} />
          <Button label={t('common.support.contact')} onPress={openSupportMail} />
        </>
      }
    >
      <AppText color="textSecondary">{intro}</AppText>
      {steps.map((step, index) => (
        <Row key={step.title} align="flex-start">
          <NumberDisc number={index + 1} />
          <TitleBlock title={step.title} subtitle={step.text} />
        </Row>
      ))}
    </SheetLayout>
  );
}
