import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import {
  createCustomer,
  type CustomerResponse,
  deleteCustomer,
  getCustomer,
  listCustomers,
  updateCustomer,
} from '../../api/generated';
import { createCustomerBody } from '../../api/generated/requestSchemas';
import { pickChangedFields } from '../../utils/changedFields';
import { allowBlank } from '../../utils/formSchemas';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useDebouncedValue } from '../Common/useDebouncedValue';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';

const customerSchema = createCustomerBody.extend({ email: allowBlank(z.email()) });

/** The fields that `CustomerField` fills. Without an id, the name makes a new customer. */
export const customerChoiceSchema = z.object({
  customerId: z.string().nullable(),
  customerName: z.string().min(1, 'Choose a customer.'),
});

export type CustomerChoice = z.infer<typeof customerChoiceSchema>;

export function useCustomers(searchText: string): PagedQuery<CustomerResponse> {
  const query = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: ['customers', query],
    fetchPage: (cursor, options) => listCustomers({ query, cursor }, options),
    meta: { refreshOn: ['customer.changed'], isPersisted: !query },
    keepsPreviousData: true,
  });
}

export function useCustomer(customerId: string): UseQueryResult<CustomerResponse> {
  return useQuery({
    queryKey: ['customer', customerId],
    queryFn: ({ signal }) => getCustomer(customerId, { signal }),
    meta: { refreshOn: ['customer.changed'], recordId: customerId },
  });
}

export function useCustomerForm(
  customer: CustomerResponse | undefined,
): SchemaForm<typeof customerSchema> {
  const navigation = useAppNavigation();
  const {
    name = '',
    contactName = '',
    email,
    phone = '',
    address = '',
    taxNumber = '',
  } = customer ?? {};
  return useApiForm({
    schema: customerSchema,
    defaultValues: { name, contactName, email: email ?? '', phone, address, taxNumber },
    mutationFn: (values) =>
      customer
        ? updateCustomer(customer.id, pickChangedFields(values, customer))
        : createCustomer(values),
    changes: ['customer.changed'],
    successMessage: customer ? 'Customer saved' : 'Customer added',
    onSaved: navigation.goBack,
  });
}

export function useDeleteCustomer(customerId: string): ApiMutation {
  const navigation = useAppNavigation();
  return useApiMutation({
    mutationFn: () => deleteCustomer(customerId),
    changes: ['customer.changed'],
    successMessage: 'Customer deleted',
    onSuccess: navigation.goBack,
  });
}
