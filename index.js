import {createNativePlatform} from './src/native';
import {launch} from './src/launch';

launch(createNativePlatform());
