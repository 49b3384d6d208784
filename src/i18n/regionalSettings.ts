export interface RegionalSettings {
  /** BCP 47 language tag. */
  locale: string;
  uses24HourClock: boolean;
}

let currentSettings: RegionalSettings = { locale: 'en-US', uses24HourClock: true };

export function setRegionalSettings(settings: RegionalSettings): void {
  currentSettings = settings;
}

export function getRegionalSettings(): RegionalSettings {
  return currentSettings;
}

/** Caches an Intl formatter per locale and options, because constructing one is slow on Hermes. */
export function cacheFormatters<Options, Formatter>(
  createFormatter: (locale: string, options: Options) => Formatter,
): (options: Options) => Formatter {
  const formatters: Record<string, Formatter> = {};
  return options => {
    const key = JSON.stringify([currentSettings.locale, options]);
    formatters[key] ??= createFormatter(currentSettings.locale, options);
    return formatters[key];
  };
}
