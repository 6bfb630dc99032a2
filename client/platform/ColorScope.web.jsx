// On the body, as a browser draws sheets outside the element that opens them.
export function ColorScope({ variables, children }) {
  const rules = Object.entries(variables).map(([name, value]) => `${name}:${value}`);
  return (
    <>
      <style>{`body{${rules.join(';')}}`}</style>
      {children}
    </>
  );
}
