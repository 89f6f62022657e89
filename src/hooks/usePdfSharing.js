import {createFileName} from '@facetwise/domain/files/fileNames.js';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/feedback/showToast';
import {usePlatform} from './usePlatform';

/** `sharePdf` converts `html` to a PDF that is named after `labels` and `date`, and opens the share sheet. */
export function usePdfSharing() {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const [isSharing, setIsSharing] = useState(false);
  const isInFlight = useRef(false);

  async function sharePdf({html, labels, date}) {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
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
      isInFlight.current = false;
      setIsSharing(false);
    }
  }

  return {isSharing, sharePdf};
}
