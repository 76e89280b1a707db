function loadConfiguration(variables) {
  jest.resetModules();
  jest.doMock('react-native-config', () => variables);
  return jest.requireActual('./buildConfiguration').nativeBuildConfiguration;
}

it('works without a .env file', () => {
  expect(loadConfiguration({})).toEqual({
    serverUrl: '',
    hasGoogleMapsKey: false,
  });
});

it('removes the trailing slash of the server URL', () => {
  const {serverUrl} = loadConfiguration({SERVER_URL: 'https://example.com/'});

  expect(serverUrl).toBe('https://example.com');
});

it.each([
  ['', false],
  ['key', true],
])('reports the Maps key "%s" as present: %s', (key, expected) => {
  const {hasGoogleMapsKey} = loadConfiguration({GOOGLE_MAPS_API_KEY: key});

  expect(hasGoogleMapsKey).toBe(expected);
});
