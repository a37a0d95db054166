import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { parseReleaseApiUrl } from '@/api/releaseUrl';
import { createApp } from '@/createApp';
import { createDeviceIdentity } from '@/services/deviceIdentity';
import { createDeviceServices } from '@/services/deviceServices';

const { apiUrl, googleClientIds } = Constants.expoConfig?.extra ?? {};
const services = createDeviceServices(parseReleaseApiUrl(apiUrl), createDeviceIdentity(googleClientIds));

registerRootComponent(createApp(services));
