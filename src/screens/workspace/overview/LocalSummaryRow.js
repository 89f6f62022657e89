import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../../navigation/routeNames';
import {ActionRow} from '../ActionRow';

export function LocalSummaryRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionRow
      icon="chart-box-outline"
      title={t('sync.share.localSummary')}
      subtitle={t('sync.share.localSummaryDetail')}
      onPress={() => navigation.navigate(ROUTES.LOCAL_SUMMARY)}
    />
  );
}
