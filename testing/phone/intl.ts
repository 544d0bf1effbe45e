const NodeFormat = Intl.DateTimeFormat;

interface Phone {
  /** Change it to travel. `Date`'s local time does not follow, as on Hermes. */
  zone: string;
  /** On iOS, only the names that the system lists are taken, and those that the phone has been in. */
  listedZones?: string[];
  /** Overrules the option: `h24` on Android, and `h12` under an iPhone's 12-hour setting. */
  hourCycle?: 'h12' | 'h24';
  calendar?: string;
}

/** Makes `Intl.DateTimeFormat` act as Hermes' PlatformIntlApple.mm and DateTimeFormat.java do. */
export function imitatePhoneIntl(phone: Phone): Phone {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options = {}) => {
    const { timeZone = phone.zone } = options;
    if (!options.timeZone) phone.listedZones?.push(timeZone);
    if (phone.listedZones?.includes(timeZone) === false) throw new RangeError('Incorrect timeZone');
    const { hourCycle = options.hourCycle, calendar } = phone;
    const format = new NodeFormat(locale, { ...options, timeZone, hourCycle, calendar });
    const resolved = { ...format.resolvedOptions(), timeZone };
    return Object.assign(format, { resolvedOptions: () => resolved });
  });
  return phone;
}
