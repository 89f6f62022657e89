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
      title={t('report.title')}
      subtitle={t('report.thisPhone')}
      onPress={() => navigation.navigate(ROUTES.LOCAL_SUMMARY)}
    />
  );
}
