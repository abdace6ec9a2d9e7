import { getVariable } from './describeFigure';
import { getShape, solveTexts } from './fixtures';
import { CIRCLE_VARIANTS } from './plane/circle';
import { PLANE_SHAPES } from './plane/planeShapes';
import { RECTANGLE_VARIANTS } from './plane/rectangle';
import { CUBE_VARIANTS } from './solids/cube';
import { CYLINDER_VARIANTS } from './solids/cylinder';
import { SOLID_SHAPES } from './solids/solidShapes';
import { SPHERE_VARIANTS } from './solids/sphere';
import type { Figure } from './solveShape';
import { RIGHT_TRIANGLE_VARIANTS } from './triangle/rightTriangle';
import { TRIANGLE_CASES } from './triangle/triangleCases';

function getDigits(figure: Figure, symbol: string, digitCount = 25): string {
  return getVariable(figure, symbol).amount.value.toSignificantDigits(digitCount).toString();
}

// The expected values come from mpmath at 600 digits.
it.each([
  ['trapezoid', '10 4 4', PLANE_SHAPES, { A: '28', P: '24', c: '5' }],
  ['general-trapezoid', '7 4 4 90', PLANE_SHAPES, { A: '22', P: '20' }],
  [
    'general-trapezoid',
    '10 4 4 135',
    PLANE_SHAPES,
    { c: '5.656854249492380195206755', d: '10.77032961426900806250142' },
  ],
  ['square', '5', PLANE_SHAPES, { A: '25', P: '20', d: '7.071067811865475244008444' }],
  ['rectangle', '8 6', PLANE_SHAPES, { A: '48', P: '28', d: '10' }],
  ['triangle', '13 14 15', PLANE_SHAPES, { K: '84', P: '42' }],
  ['triangle-from-height', '8 4', PLANE_SHAPES, { A: '16' }],
  ['parallelogram', '8 5 4', PLANE_SHAPES, { A: '32', P: '26' }],
  ['rhombus', '8 6', PLANE_SHAPES, { A: '24', P: '20' }],
  [
    'regular-polygon',
    '7 5',
    PLANE_SHAPES,
    {
      A: '90.84781110003972481340483',
      P: '35',
      r: '5.191303491430841417908847',
      R: '5.761912177406216263102876',
      α: '128.5714285714285714285714',
    },
  ],
  [
    'circle',
    '5',
    PLANE_SHAPES,
    { A: '78.53981633974483096156608', C: '31.41592653589793238462643', d: '10' },
  ],
  [
    'sector',
    '5 60',
    PLANE_SHAPES,
    { A: '13.08996938995747182692768', P: '15.23598775598298873077107', c: '5' },
  ],
  [
    'ring',
    '5 2',
    PLANE_SHAPES,
    { A: '65.97344572538565800771551', P: '43.98229715025710533847701', w: '3' },
  ],
  [
    'ellipse',
    '5 3',
    PLANE_SHAPES,
    { A: '47.12388980384689857693965', P: '25.52699886339812846617866' },
  ],
  ['ellipse', '1 1000', PLANE_SHAPES, { P: '4000.015588104688244610756' }],
  ['ellipse', '2 2', PLANE_SHAPES, { P: '12.56637061435917295385057' }],
  ['ellipse', '1e100 1e-100', PLANE_SHAPES, { P: '4e+100' }],
  [
    'cone',
    '3 4',
    SOLID_SHAPES,
    { V: '37.69911184307751886155172', S: '75.39822368615503772310344', s: '5' },
  ],
  [
    'cube',
    '3',
    SOLID_SHAPES,
    { V: '27', S: '54', d: '5.196152422706631880582339', f: '4.242640687119285146405066' },
  ],
  ['cuboid', '6 3 4', SOLID_SHAPES, { V: '72', S: '108', d: '7.810249675906654394129723' }],
  [
    'prism',
    '6 2 4',
    SOLID_SHAPES,
    { V: '41.56921938165305504465871', S: '68.78460969082652752232936' },
  ],
  ['pyramid', '18 10 12', SOLID_SHAPES, { V: '720', s: '13', t: '15', S: '564' }],
  [
    'frustum',
    '5 2 4',
    SOLID_SHAPES,
    { V: '163.3628179866692484000575', S: '201.0619298297467672616092' },
  ],
  [
    'cylinder',
    '3 10',
    SOLID_SHAPES,
    {
      V: '282.7433388230813914616379',
      S: '245.0442269800038726000862',
      L: '188.4955592153875943077586',
    },
  ],
  [
    'sphere',
    '2',
    SOLID_SHAPES,
    { V: '33.51032163829112787693486', S: '50.26548245743669181540229' },
  ],
  [
    'hemisphere',
    '2',
    SOLID_SHAPES,
    {
      V: '16.75516081914556393846743',
      S: '37.69911184307751886155172',
      L: '25.13274122871834590770115',
    },
  ],
  [
    'torus',
    '7 3',
    SOLID_SHAPES,
    { V: '1243.570154537259185973146', S: '829.0467696915061239820972' },
  ],
  ['from-diameter', '10', CIRCLE_VARIANTS, { r: '5' }],
  ['from-circumference', '100', CIRCLE_VARIANTS, { r: '15.91549430918953357688838' }],
  ['from-area', '100', CIRCLE_VARIANTS, { r: '5.641895835477562869480795' }],
  ['from-area', '8 48', RECTANGLE_VARIANTS, { w: '6' }],
  ['from-perimeter', '8 28', RECTANGLE_VARIANTS, { w: '6' }],
  ['from-diagonal', '8 10', RECTANGLE_VARIANTS, { w: '6' }],
  ['from-volume', '27', CUBE_VARIANTS, { a: '3' }],
  ['from-surface', '54', CUBE_VARIANTS, { a: '3' }],
  ['from-diagonal', '10', CUBE_VARIANTS, { a: '5.773502691896257645091488' }],
  ['from-diameter', '4', SPHERE_VARIANTS, { r: '2' }],
  ['from-volume', '1000', SPHERE_VARIANTS, { r: '6.203504908994000166680068' }],
  ['from-surface', '100', SPHERE_VARIANTS, { r: '2.820947917738781434740397' }],
  ['find-height', '3 330', CYLINDER_VARIANTS, { h: '11.67136249340565795638481' }],
  ['find-radius', '10 330', CYLINDER_VARIANTS, { r: '3.241022407214287088651468' }],
  ['find-c', '3 4', RIGHT_TRIANGLE_VARIANTS, { c: '5', A: '6', P: '12' }],
  ['find-a', '12 13', RIGHT_TRIANGLE_VARIANTS, { a: '5' }],
  ['find-b', '8 17', RIGHT_TRIANGLE_VARIANTS, { b: '15' }],
  [
    'sss',
    '13 14 15',
    TRIANGLE_CASES,
    {
      K: '84',
      A: '53.13010235415597870314439',
      B: '59.48976259388444746980462',
      C: '67.38013505195957382705099',
      'h(a)': '12.92307692307692307692308',
      'h(b)': '12',
      'h(c)': '11.2',
      r: '4',
      R: '8.125',
    },
  ],
  [
    'sss',
    '1e-100 1e100 1e100',
    TRIANGLE_CASES,
    { K: '0.5', A: '5.729577951308232087679815e-199', B: '90' },
  ],
  [
    'sas',
    '5 8 60',
    TRIANGLE_CASES,
    {
      c: '7',
      A: '38.21321070173818878903495',
      B: '81.78678929826181121096505',
      K: '17.32050807568877293527446',
    },
  ],
  [
    'sas',
    '9 2 20',
    TRIANGLE_CASES,
    {
      c: '7.153395393217636070281506',
      A: '154.5127318800925120578469',
      B: '5.487268119907487942153063',
      K: '3.078181289931018597396897',
    },
  ],
  [
    'sas',
    '1 1 1e-100',
    TRIANGLE_CASES,
    {
      c: '1.745329251994329576923691e-102',
      A: '90',
      B: '90',
      K: '8.726646259971647884618454e-103',
    },
  ],
  [
    'asa',
    '45 60 10',
    TRIANGLE_CASES,
    {
      a: '7.320508075688772935274463',
      b: '8.96575472168053524103891',
      K: '31.69872981077806766181384',
    },
  ],
  [
    'asa',
    '1e-100 3e-100 8',
    TRIANGLE_CASES,
    { a: '2', b: '6', K: '4.188790204786390984616858e-101' },
  ],
  [
    'aas',
    '45 60 10',
    TRIANGLE_CASES,
    {
      b: '12.24744871391589049098642',
      c: '13.66025403784438646763723',
      C: '75',
      K: '59.15063509461096616909308',
    },
  ],
  [
    'ssa',
    '6 8 35',
    TRIANGLE_CASES,
    {
      B: '49.88640842068747981462924',
      C: '95.11359157931252018537076',
      c: '10.41904674200632971904128',
      K: '23.90447880181987109454805',
    },
  ],
  [
    'ssa',
    '9 5 120',
    TRIANGLE_CASES,
    {
      B: '28.75891800395070645701366',
      C: '31.24108199604929354298634',
      c: '5.389866919029750022644147',
      K: '11.66940418724281886137478',
    },
  ],
  [
    'ssa',
    '5 3 90',
    TRIANGLE_CASES,
    { B: '36.86989764584402129685561', C: '53.13010235415597870314439', c: '4', K: '6' },
  ],
  [
    'ssa',
    '8 8 35',
    TRIANGLE_CASES,
    { B: '35', C: '110', c: '13.10643270862386863495181', K: '30.0701638651490682897315' },
  ],
])('solves %s for the inputs %s', (shapeId, inputText, shapes, expected) => {
  const [figure] = solveTexts(getShape(shapes, shapeId), inputText.split(' '));
  const actual = Object.keys(expected).map((symbol) => [symbol, getDigits(figure, symbol)]);
  expect(Object.fromEntries(actual)).toEqual(expected);
});

it.each([
  ['sss', '1 2 3', 'sideC', TRIANGLE_CASES, 'shorter than the other two'],
  ['sss', '9 2 3', 'sideA', TRIANGLE_CASES, 'shorter than the other two'],
  ['sas', '1 2 180', 'angleC', TRIANGLE_CASES, 'less than 180°'],
  ['asa', '100 80 1', 'angleB', TRIANGLE_CASES, 'add up to less than 180°'],
  ['aas', '200 10 1', 'angleA', TRIANGLE_CASES, 'less than 180°'],
  ['ssa', '3.9999999999 8 30', 'sideA', TRIANGLE_CASES, 'b × sin A (4 cm)'],
  ['ssa', '8 8 90', 'sideA', TRIANGLE_CASES, 'longer than side b'],
  ['find-a', '5 5', 'hypotenuse', RIGHT_TRIANGLE_VARIANTS, 'must be longer'],
  ['ring', '3 5', 'innerRadius', PLANE_SHAPES, 'less than the outer'],
  ['sector', '3 360', 'centralAngle', PLANE_SHAPES, 'full circle'],
  ['parallelogram', '8 3 4', 'height', PLANE_SHAPES, 'slanted side'],
  ['general-trapezoid', '8 3 4 180', 'baseAngle', PLANE_SHAPES, 'less than 180°'],
  ['torus', '2 3', 'tubeRadius', SOLID_SHAPES, 'major radius'],
  ['from-perimeter', '8 16', 'perimeter', RECTANGLE_VARIANTS, 'twice the length'],
  ['from-diagonal', '8 8', 'diagonal', RECTANGLE_VARIANTS, 'longer than the length'],
])('rejects %s for the inputs %s under %s', (shapeId, inputText, fieldName, shapes, cause) => {
  expect(() => solveTexts(getShape(shapes, shapeId), inputText.split(' '))).toThrow(
    expect.objectContaining({ fieldName, message: expect.stringContaining(cause) }),
  );
});

it.each([
  ['6 8 35', ['10.41905', '2.687386']],
  ['4 8 30', ['6.928203']],
  ['4.0000000001 8 30', ['6.928232', '6.928175']],
  ['8 8 60', ['8']],
])('finds side c of every SSA triangle for the inputs %s', (inputText, expected) => {
  const figures = solveTexts(getShape(TRIANGLE_CASES, 'ssa'), inputText.split(' '));
  expect(figures.map((figure) => getDigits(figure, 'c', 7))).toEqual(expected);
});
