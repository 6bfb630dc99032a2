import { compileFunction } from 'node:vm';

// Gives `(source) => ({ [name]: convert(source[key]), … })` for fields { name, key; convert }. A null is not converted.
// It is compiled to an object literal, which V8 builds, extends and serialises several times faster than a loop's object.
export function recordMaker(fields) {
  const properties = fields.map(({ name, key, convert }, index) => {
    const value = `source[${JSON.stringify(key)}]`;
    return `${JSON.stringify(name)}: ${convert ? `${value} == null ? ${value} : converters[${index}](${value})` : value}`;
  });
  const withConverters = compileFunction(`return (source) => ({ ${properties} });`, ['converters']);
  return withConverters(fields.map(({ convert }) => convert));
}
