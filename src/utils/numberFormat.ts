export { formatDistance, formatNumber, formatPercent } from '../domain';
