import type {Feature} from '../../feature';
import {reportedUser} from './suspension';

export const accounts: Feature = {reportTargets: {user: reportedUser}};
