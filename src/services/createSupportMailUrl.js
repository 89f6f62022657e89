/** Returns a mailto URL whose body has room for a message, then the app version and the device. */
export function createSupportMailUrl({supportEmail, subject, deviceInfo, routeName, language}) {
  const {appVersion, buildNumber, model, systemName, systemVersion} = deviceInfo;
  const bodyLines = [
    '',
    '',
    `Facetwise ${appVersion} (${buildNumber}), ${language}, ${routeName}`,
    `${model}, ${systemName} ${systemVersion}`,
  ];
  // URLSearchParams would encode spaces as "+", which mail apps show literally.
  const body = encodeURIComponent(bodyLines.join('\r\n'));
  return `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}&body=${body}`;
}
