const englishName = (country) => new Intl.DisplayNames('en', { type: 'region' }).of(country);

// Version 3, which phones and mail programs all open. It says how to reach the client, and has no notes or amounts.
export async function vCardOf({ name, company, email, phone, address, city, region, postcode, country }) {
  const { default: ICAL } = await import('ical.js');
  const place = ['', '', address, city, region ?? '', postcode, country ? englishName(country) : ''];
  const tidy = (value) => value.replace(/\r\n?/g, '\n');
  const properties = [
    ['version', {}, '3.0'],
    ['fn', {}, name],
    // Nothing says which part of a name is the family's.
    ['n', {}, ['', name, '', '', '']],
    ['org', {}, company && [company]],
    ['email', { type: 'INTERNET' }, email],
    ['tel', { type: 'WORK' }, phone.replace(/\s+/g, ' ')],
    ['adr', { type: 'WORK' }, place.some(Boolean) && place],
  ];
  const filled = properties
    .filter(([, , value]) => value)
    .map(([key, params, value]) => {
      const { defaultType } = ICAL.design.vcard3.property[key];
      return [key, params, defaultType, Array.isArray(value) ? value.map(tidy) : tidy(value)];
    });
  return ICAL.stringify(['vcard', filled, []]);
}
