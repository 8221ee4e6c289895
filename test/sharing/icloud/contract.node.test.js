import { describeSharingServiceContract } from '../sharingServiceContract';
import { createICloudFamily } from './createICloudFamily';

describeSharingServiceContract(async () => createICloudFamily());
