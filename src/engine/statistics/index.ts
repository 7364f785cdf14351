export {groupByMonth, monthlyResults, type MonthResult} from './months';
export {headToHead, opponentNames, type Rivalry} from './opponents';
export {overviewOf, type Overview} from './overview';
export {onReturn, onServe, rateOf, type WinLoss} from './rates';
export {countedMatches} from './results';
