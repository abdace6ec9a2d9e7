import { ELEMENTS } from './elements';
import { getTablePosition } from './tablePosition';

const EXPECTED_ROWS = [
  'H  .  .  .  .  .  .  .  .  .  .  .  .  .  .  .  .  He',
  'Li Be .  .  .  .  .  .  .  .  .  .  B  C  N  O  F  Ne',
  'Na Mg .  .  .  .  .  .  .  .  .  .  Al Si P  S  Cl Ar',
  'K  Ca Sc Ti V  Cr Mn Fe Co Ni Cu Zn Ga Ge As Se Br Kr',
  'Rb Sr Y  Zr Nb Mo Tc Ru Rh Pd Ag Cd In Sn Sb Te I  Xe',
  'Cs Ba .  Hf Ta W  Re Os Ir Pt Au Hg Tl Pb Bi Po At Rn',
  'Fr Ra .  Rf Db Sg Bh Hs Mt Ds Rg Cn Nh Fl Mc Lv Ts Og',
  '.  .  La Ce Pr Nd Pm Sm Eu Gd Tb Dy Ho Er Tm Yb Lu .',
  '.  .  Ac Th Pa U  Np Pu Am Cm Bk Cf Es Fm Md No Lr .',
];

it('positions the elements as in the 18-column periodic table', () => {
  const actualRows = EXPECTED_ROWS.map(() => Array<string>(18).fill('.'));
  for (const element of ELEMENTS) {
    const { rowIndex, columnIndex } = getTablePosition(element);
    actualRows[rowIndex][columnIndex] = element.symbol;
  }
  expect(actualRows).toEqual(EXPECTED_ROWS.map((row) => row.split(/ +/)));
});
