import {EventEmitter} from 'node:events';

/** Returns a mailer that appends each email to `sentEmails` and emits it on `events` instead of sending it. */
export function createFakeMailer() {
  const sentEmails = [];
  const events = new EventEmitter();
  return {
    sentEmails,
    events,
    async sendEmail(email) {
      sentEmails.push({...email, sentAt: new Date().toISOString()});
      events.emit('email', email);
    },
  };
}
