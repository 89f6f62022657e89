const TRANSLATIONS = {
  en: ({code, lifetimeMinutes}) => ({
    subject: `${code} is your Facetwise sign-in code`,
    heading: 'Your sign-in code',
    instruction: 'Enter this code in the Facetwise app to sign in.',
    expiry: `It works once and expires in ${lifetimeMinutes} minutes.`,
    warning: 'Never share this code. If you didn’t ask for it, you can safely ignore this email.',
  }),
  pt: ({code, lifetimeMinutes}) => ({
    subject: `${code} é o seu código de acesso ao Facetwise`,
    heading: 'Seu código de acesso',
    instruction: 'Digite este código no app Facetwise para entrar.',
    expiry: `Ele funciona uma única vez e expira em ${lifetimeMinutes} minutos.`,
    warning: 'Nunca compartilhe este código. Se você não o solicitou, pode ignorar este e-mail.',
  }),
  es: ({code, lifetimeMinutes}) => ({
    subject: `${code} es tu código de acceso a Facetwise`,
    heading: 'Tu código de acceso',
    instruction: 'Escribe este código en la app Facetwise para iniciar sesión.',
    expiry: `Solo funciona una vez y vence en ${lifetimeMinutes} minutos.`,
    warning: 'Nunca compartas este código. Si no lo pediste, puedes ignorar este correo.',
  }),
};

const SYSTEM_FONTS = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Tables and inline styles, because many mail clients ignore style sheets. No user input is interpolated.
function renderHtml({code, language, strings}) {
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${strings.heading}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .canvas { background: #040B11 !important; }
      .card { background: #0D1B2A !important; border-color: #35383F !important; color: #EBEBF0 !important; }
      .code { background: #12304C !important; color: #62B0F5 !important; }
      .secondary { color: #A4A4AD !important; }
    }
  </style>
</head>
<body class="canvas" style="margin: 0; padding: 32px 16px; background: #F1F2F3;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 440px; font: 15px/22px Nunito, ${SYSTEM_FONTS}; text-align: center;">
    <tr>
      <td style="padding: 20px; border-radius: 12px 12px 0 0; background: #006EC2; color: #FFFFFF;
        font: 600 20px/28px Poppins, ${SYSTEM_FONTS};">Facetwise</td>
    </tr>
    <tr>
      <td class="card" style="padding: 32px 24px; border: 1px solid #E3E3ED; border-top: 0;
        border-radius: 0 0 12px 12px; background: #FFFFFF; color: #2E2929;">
        <h1 style="margin: 0 0 8px; font: 600 20px/28px Poppins, ${SYSTEM_FONTS};">${strings.heading}</h1>
        <p style="margin: 0;">${strings.instruction}</p>
        <p class="code" style="margin: 24px 0; padding: 16px 0 16px 8px; border-radius: 12px;
          background: #E6F1FA; color: #006EC2; font: 600 34px/44px Poppins, ${SYSTEM_FONTS};
          letter-spacing: 8px;">${code}</p>
        <p class="secondary" style="margin: 0; color: #5E5E5E;">${strings.expiry}</p>
      </td>
    </tr>
    <tr>
      <td class="secondary" style="padding: 20px 24px; color: #5E5E5E; font-size: 13px;
        line-height: 19px;">${strings.warning}</td>
    </tr>
  </table>
</body>
</html>`;
}

/** Returns `{subject, text, html}` of the email that carries `code`. `language` is one of LANGUAGES. */
export function composeSignInEmail({code, language, lifetimeMinutes}) {
  const strings = TRANSLATIONS[language]({code, lifetimeMinutes});
  return {
    subject: strings.subject,
    text: [strings.instruction, code, strings.expiry, strings.warning].join('\n\n'),
    html: renderHtml({code, language, strings}),
  };
}
