import { createRecordSlice } from './createRecordSlice';

export default createRecordSlice('events', 'deletedEvents');
