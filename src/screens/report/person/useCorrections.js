import {MAX_VOID_REASON_LENGTH} from '@facetwise/domain/limits.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/showToast';
import {createNameFieldSchema} from '../../../components/inputs/fieldSchemas';
import {DeletionSheet} from '../../../components/sheets/DeletionSheet';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {TextPromptSheet} from '../../../components/sheets/TextPromptSheet';
import {AppText} from '../../../components/text/AppText';
import {useHireMenuItem} from '../../../hooks/useHireMenuItem';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {useRequest} from '../../../hooks/useRequest';
import {erasePerson, voidEvaluation} from '../../../redux/thunks/reportThunks';

/** The compiler's actions: voiding one submission, and a menu that hires or erases the person. */
export function useCorrections({personId, personName}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const request = useRequest();
  const hireItem = useHireMenuItem(personId);

  function promptVoidReason({id: evaluationId}) {
    openSheet(
      <TextPromptSheet
        title={t('report.void.title')}
        label={t('report.void.reason')}
        schema={createNameFieldSchema(t, MAX_VOID_REASON_LENGTH).required(t('report.void.reasonRequired'))}
        submitLabel={t('report.void.action')}
        submitVariant="destructive"
        onSubmit={reason =>
          request.runRequest(voidEvaluation({evaluationId, reason}), () => showToast(t('report.void.done')))
        }
      >
        <AppText color="textSecondary">{t('report.void.message')}</AppText>
      </TextPromptSheet>,
    );
  }

  function handleErased() {
    showToast(t('report.erase.done'));
    navigation.goBack();
  }

  function confirmErasure() {
    openSheet(
      <DeletionSheet
        icon="account-remove-outline"
        title={t('report.erase.title', {name: personName})}
        message={t('report.erase.message')}
        confirmLabel={t('report.erase.confirm')}
        onConfirm={() => request.runRequest(erasePerson(personId), handleErased)}
      />,
    );
  }

  function openPersonMenu() {
    const items = [
      hireItem,
      {
        icon: 'account-remove-outline',
        label: t('report.erase.action'),
        isDestructive: true,
        onPress: confirmErasure,
      },
    ];
    openSheet(<MenuSheet title={personName} items={items} />);
  }

  return {request, openPersonMenu, promptVoidReason};
}
