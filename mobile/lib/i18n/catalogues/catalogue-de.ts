import 'dayjs/locale/de';

export { de as catalogue } from '@estate/contract/src/wording/de';
