import { createRecordSlice } from './createRecordSlice';

export default createRecordSlice('newsletters', 'deletedNewsletters');
