/** What an OpenAPI document says of one route, parameter, body or field. */
interface Part {
  side: 'request' | 'reply';
  parent?: string;
  required: boolean;
  types: Set<string>;
  /** Null unless it is a closed list. */
  values: Set<unknown> | null;
}

const valuesOf = (schema) => schema?.enum ?? (schema?.const === undefined ? undefined : [schema.const]);
const branchesOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf) ?? [schema];

/** Flattens a document, by names such as `GET /me reply 200.email`. */
function partsOf(document): Map<string, Part> {
  const parts = new Map<string, Part>();

  function add(name: string, schema, side: Part['side'], parent?: string, required = false) {
    if (schema.$ref || schema.allOf) throw new Error(`${name} uses $ref or allOf, which this check cannot follow.`);
    const branches = branchesOf(schema);
    const lists = branches.filter(({ type }) => type !== 'null').map(valuesOf);
    const types = new Set<string>(branches.flatMap(({ type }) => type ?? []));
    parts.set(name, { side, parent, required, types, values: lists.every(Boolean) ? new Set(lists.flat()) : null });

    const isUnion = branches.filter(({ properties }) => properties).length > 1;
    if (isUnion) add(`${name}.kind`, { anyOf: branches.map(({ properties }) => properties.kind) }, side, name, true);
    for (const branch of branches) {
      const owner = isUnion ? `${name}(${valuesOf(branch.properties.kind)})` : name;
      if (isUnion) add(owner, {}, side, name);
      for (const [field, inner] of Object.entries(branch.properties ?? {}))
        add(`${owner}.${field}`, inner, side, owner, branch.required?.includes(field));
      if (branch.items) add(`${owner}[]`, branch.items, side, owner);
      branch.prefixItems?.forEach((item, index) => add(`${owner}[${index}]`, item, side, owner));
    }
  }

  for (const [path, methods] of Object.entries(document.paths)) {
    for (const [method, { parameters = [], requestBody, responses, security }] of Object.entries(methods)) {
      const route = `${method.toUpperCase()} ${path}`;
      add(route, {}, 'request');
      if (security?.length) parts.set(`${route} session`, { ...parts.get(route), parent: route, required: true });
      for (const { name, schema, required, in: place } of parameters)
        add(`${route} ${place} ${name}`, schema, 'request', route, required);
      for (const { schema } of Object.values(requestBody?.content ?? {})) {
        const mayBeAbsent = branchesOf(schema).some(({ type }) => type === 'null');
        add(`${route} body`, schema, 'request', route, !mayBeAbsent);
      }
      for (const [status, { content }] of Object.entries(responses))
        add(`${route} reply ${status}`, Object.values(content ?? {})[0]?.schema ?? {}, 'reply', route);
    }
  }
  return parts;
}

const missingFrom = (set: Set<unknown>, wanted: Set<unknown>) => [...wanted].filter((value) => !set.has(value));

function* faultsOf(then: Part, now: Part) {
  if (then.values && now.values)
    for (const value of missingFrom(now.values, then.values)) yield `lost the value ${value}`;
  if (then.side === 'request') {
    if (now.required && !then.required) yield 'is now required';
    if (now.values && !then.values) yield 'is now a closed list';
    for (const type of missingFrom(now.types, then.types)) yield `no longer takes ${type}`;
    return;
  }
  if (then.required && !now.required) yield 'may now be absent';
  for (const type of missingFrom(then.types, now.types)) yield `may now be ${type}`;
  if (then.values && !now.values) yield 'is no longer a closed list';
  if (then.values && now.values)
    for (const value of missingFrom(then.values, now.values)) yield `gained the value ${value}`;
}

/** Lists the differences between two OpenAPI documents that would break an app built for the first. */
export function breakingChanges(released, current): string[] {
  const [before, after] = [partsOf(released), partsOf(current)];
  const faults: string[] = [];
  for (const [name, then] of before) {
    const now = after.get(name);
    if (now) faults.push(...[...faultsOf(then, now)].map((fault) => `${name} ${fault}`));
    else if (!then.parent || after.has(then.parent)) faults.push(`${name} is gone`);
  }
  for (const [name, { side, required, parent }] of after)
    if (side === 'request' && required && !before.has(name) && before.has(parent))
      faults.push(`${name} is now required`);
  return faults;
}
