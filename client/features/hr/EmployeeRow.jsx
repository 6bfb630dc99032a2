import { ListRow } from '@/components';

export function EmployeeRow({ employee: { id, name, jobTitle, roleName }, ...props }) {
  const role = roleName === jobTitle ? null : roleName;
  return <ListRow avatar={name} title={name} subtitle={jobTitle} detail={role} href={`/employees/${id}`} {...props} />;
}
