import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Caption} from '../../../components/text/Caption';

// The server sends one code per address per minute.
const RESEND_DELAY_SECONDS = 60;
const TICK_INTERVAL_MS = 1000;

function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Counts down from its mount, then becomes the button. */
export function ResendCodeButton({onPress}) {
  const {t} = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the user reads the email in another app, so each tick reads the clock.
    const startTimeMs = Date.now();
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimeMs) / TICK_INTERVAL_MS);
      setRemainingSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return remainingSeconds > 0 ? (
    <Caption align="center">{t('account.code.resendIn', {time: formatCountdown(remainingSeconds)})}</Caption>
  ) : (
    <LinkButton label={t('account.code.resend')} onPress={onPress} />
  );
}
