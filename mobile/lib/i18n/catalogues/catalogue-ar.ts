import 'dayjs/locale/ar';

export { ar as catalogue } from '@estate/contract/src/wording/ar';
