import 'dayjs/locale/pl';

export { pl as catalogue } from '@estate/contract/src/wording/pl';
