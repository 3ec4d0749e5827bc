/** `opening_hours` values that between them use every kind of rule. */
export const HOURS_SAMPLES = [
    'Mo-Su 06:00-24:00; Nov Th[4] 06:00-17:30; Dec 25 off',
    'Mo-Su 10:00-22:00; PH off',
    '07:00-14:00,15:30-19:00; PH Su closed',
    'May-Sep Mo-Su 12:00-22:00',
    'Mo-Su 12:00-22:00; Aug 01-Aug 15 off',
    'Mo-Su 17:00+',
    'Fr,Sa 22:00+; Su 11:00-15:00',
    'Mo-Fr 18:00-03:00; Sa,Su,PH 12:00-04:00; Dec 24-Jan 06 off; Dec 31 20:00-06:00',
    '24/7; easter -2 days-easter +1 day off; Feb 29 off',
    'Mo-Su 09:00-23:00; Dec 24 15:00-24:00 off; Su[1],Mo[-1] off; Nov Th[4] +1 day 05:00-23:00',
    'Nov-Feb: Fr-Su 17:00-01:00; May Mo[-1]-Sep Mo[1] 11:00-23:00; Tu off',
    'Mo-Sa 11:00-14:00, Jul-Aug Fr,Sa 18:00-02:00; PH unknown',
    'Mo "by appointment"; Tu-Sa 17:00-22:00; 2027 Dec 20-2028 Feb 10 off; 2027 Jul 04 off',
    'Su-Th 17:00-01:00; Fr,Sa,PH -1 day 17:00-05:00; PH +1 day off',
    'Sa 12:00-22:00; May-Sep Su,PH 10:00-22:00',
    'closed "for renovation"',
];
