import { createRecordSlice } from './createRecordSlice';

export default createRecordSlice('children', 'deletedChildren');
