import {getSearchKey} from '../names.js';

// Column headings of HR systems in English, Portuguese and Spanish. Each line is one rank, and a column of an earlier
// rank wins: "Job" over "Title", which in an applicant list is the person's current job.
const HEADINGS = {
  wholeName: [
    'full name, employee name, employee full name, candidate name, applicant name, staff name, worker name, ' +
      'nome completo, nome do funcionario, nome do colaborador, nome do empregado, nome do candidato, ' +
      'nome do servidor, nombre completo, nombre del empleado, nombre del trabajador, nombre del colaborador, ' +
      'nombre del candidato',
    'last name first name, last first, name last first, first and last name, nome e sobrenome, ' +
      'nombre y apellido, nombre y apellidos, nombres y apellidos, apellido y nombre, apellidos y nombre, ' +
      'apellidos y nombres',
    'legal name, full legal name, payroll name, display name',
  ],
  // The whole name, or the first name in a file that also has a last name column.
  name: [
    'name, names, nome, nomes, nombre, nombres, nombre s',
    'employee, employees, worker, staff, staff member, team member, person, people, candidate, candidates, ' +
      'applicant, applicants, funcionario, funcionarios, colaborador, colaboradores, empregado, pessoa, ' +
      'candidato, candidatos, empleado, empleados, trabajador, trabajadores, persona',
  ],
  firstName: [
    'first name, given name, given names, forename, primeiro nome, primer nombre, nombre de pila',
    'legal first name, employee first name, first',
  ],
  middleName: ['middle name, legal middle name, nome do meio, segundo nombre'],
  lastName: [
    'last name, surname, family name, sobrenome, ultimo nome, apellido, apellidos, apellido paterno, ' +
      'primer apellido, apellido 1',
    'legal last name, employee last name, last',
  ],
  secondLastName: ['second last name, apellido materno, segundo apellido, apellido 2'],
  positionTitle: [
    'job title, position title, job name, position name, job title description, nome do cargo, ' +
      'descricao do cargo, nombre del puesto, descripcion del puesto',
    'position, designation, position applied for, cargo, vaga, puesto, puesto de trabajo, vacante',
    'job, business title, job position, job role, funcao, posicion',
    'role, job profile, occupation, ocupacao, funcion, ocupacion, rol',
    'title',
  ],
  kind: ['kind, person type, employee or candidate, tipo de pessoa, tipo de persona', 'type, tipo'],
  externalId: [
    'employee number, employee id, employee no, employee code, emp id, emp no, emp number, staff id, ' +
      'staff number, staff no, worker id, associate id, personnel number, external id, matricula, ' +
      'numero de matricula, codigo do funcionario, codigo do colaborador, numero de empleado, no de empleado, ' +
      'n de empleado, num de empleado, id de empleado, codigo de empleado, legajo',
    'payroll id, payroll number, file number, badge number, badge id, registro, chapa, numero de nomina, ficha',
    'id, codigo, clave',
  ],
  team: [
    'team, team name, equipe, equipo',
    'store, store name, branch, loja, filial, tienda, sucursal',
    'department, department name, home department, dept, departamento, depto',
    'setor, area, unidade, unidad, lotacao, business unit',
    'location, work location, site, local de trabalho, centro de trabajo, sede, ubicacion',
    'division, divisao',
  ],
  status: [
    'employee status, position status, situacao, situacao funcional, situacion, situacion laboral, ' +
      'estado laboral, estado del empleado',
    'status, estatus',
    'employment status, active, is active, ativo, activo',
    'estado',
  ],
};

const CONNECTIVES = new Set(['and', 'da', 'de', 'del', 'do', 'e', 'y']);

/** Ignores case, accents, punctuation, spacing and connectives: `Employee #` equals `employee_number`. */
function getHeadingKey(text) {
  return getSearchKey(text)
    .replace('#', ' number')
    .split(/[^a-z0-9]+/)
    .filter(word => !CONNECTIVES.has(word))
    .join('');
}

const headingsByKey = new Map(
  Object.entries(HEADINGS).flatMap(([field, lines]) =>
    lines.flatMap((line, rank) => line.split(', ').map(text => [getHeadingKey(text), {field, rank}])),
  ),
);

/** Returns `{field, rank}` if `text` is a known column heading, else null. */
export function findHeading(text) {
  return headingsByKey.get(getHeadingKey(text)) ?? null;
}

export function isNameHeading(text) {
  return ['wholeName', 'name', 'firstName'].includes(findHeading(text)?.field);
}
