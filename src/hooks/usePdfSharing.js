import {createFileName} from '@facetwise/domain/files/fileNames.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/feedback/showToast';
import {usePlatform} from './usePlatform';

/** `sharePdf` converts `html` to a PDF that is named after `labels` and `date`, and opens the share sheet. */
export function usePdfSharing() {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf({html, labels, date}) {
    setIsSharing(true);
    try {
      await sharing.sharePdf({
        html,
        name: createFileName({labels, date, extension: 'pdf'}),
        subject: labels.join(' · '),
      });
    } catch {
      showToast(t('report.pdf.failed'), 'error');
    } finally {
      setIsSharing(false);
    }
  }

  return {isSharing, sharePdf};
}
