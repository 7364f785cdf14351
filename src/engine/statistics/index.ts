export {groupByMonth, monthlyResults, type MonthResult} from './months';
export {headToHead, opponentNames} from './opponents';
export {overviewOf} from './overview';
export {onReturn, onServe, rateOf, type WinLoss} from './rates';
export {countedMatches, ofSport} from './results';
