import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './create-functions';
import type { Dependencies } from './dependencies';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createEmailPushGateway } from './notifications/email-push-gateway';
import { parseConfiguration } from './parse-configuration';

const codeKey = defineSecret('CODE_KEY');
const medicalNotesKeys = defineSecret('MEDICAL_NOTES_KEYS');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
const smtpPort = defineString('SMTP_PORT', {
  default: '587',
  description: '587 for STARTTLS or 465 for implicit TLS',
});
const smtpUser = defineString('SMTP_USER', { description: 'User name on the SMTP server' });
const mailFrom = defineString('MAIL_FROM', { description: 'The From header of every email' });

const firebaseApp = initializeApp();

function createDependencies(): Dependencies {
  const { secrets, smtp } = parseConfiguration({
    CODE_KEY: codeKey.value(),
    MEDICAL_NOTES_KEYS: medicalNotesKeys.value(),
    SMTP_HOST: smtpHost.value(),
    SMTP_PORT: smtpPort.value(),
    SMTP_USER: smtpUser.value(),
    SMTP_PASSWORD: smtpPassword.value(),
    MAIL_FROM: mailFrom.value(),
  });
  const services = {
    firestore: getFirestore(firebaseApp),
    auth: getAuth(firebaseApp),
    mailer: createSmtpMailer(smtp),
    clock: Date,
    secrets,
    logger,
  };
  return { ...services, pushGateway: createEmailPushGateway(services) };
}

let dependencies: Dependencies | undefined;

function getDependencies(): Dependencies {
  dependencies ??= createDependencies();
  return dependencies;
}

export const { requestCode, verifyCode, executeAction, onNotificationCreated, jobs } =
  createFunctions(getDependencies, [codeKey, medicalNotesKeys, smtpPassword]);
