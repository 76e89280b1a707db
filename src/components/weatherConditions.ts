/** Each condition covers the WMO codes from its own to the next one's. */
const CONDITIONS = [
  {minCode: 0, name: 'clear', icon: 'weather-sunny'},
  {minCode: 2, name: 'partlyCloudy', icon: 'weather-partly-cloudy'},
  {minCode: 3, name: 'overcast', icon: 'weather-cloudy'},
  {minCode: 45, name: 'fog', icon: 'weather-fog'},
  {minCode: 51, name: 'drizzle', icon: 'weather-rainy'},
  {minCode: 56, name: 'freezingRain', icon: 'weather-snowy-rainy'},
  {minCode: 61, name: 'rain', icon: 'weather-pouring'},
  {minCode: 66, name: 'freezingRain', icon: 'weather-snowy-rainy'},
  {minCode: 71, name: 'snow', icon: 'weather-snowy'},
  {minCode: 80, name: 'showers', icon: 'weather-partly-rainy'},
  {minCode: 85, name: 'snow', icon: 'weather-snowy'},
  {minCode: 95, name: 'thunderstorm', icon: 'weather-lightning-rainy'},
] as const;

export function getWeatherCondition(
  conditionCode: number,
): (typeof CONDITIONS)[number] {
  return (
    CONDITIONS.findLast(({minCode}) => minCode <= conditionCode) ??
    CONDITIONS[0]
  );
}
