import type { SalesRoutes } from '../../types/routes/sales';
import BillingProfileScreen from '../../views/Sales/BillingProfileScreen';
import CustomerDetailScreen from '../../views/Sales/CustomerDetailScreen';
import CustomerFormScreen from '../../views/Sales/CustomerFormScreen';
import CustomerListScreen from '../../views/Sales/CustomerListScreen';
import CustomerMailScreen from '../../views/Sales/CustomerMailScreen';
import CustomerPaymentFormScreen from '../../views/Sales/CustomerPaymentFormScreen';
import DealDetailScreen from '../../views/Sales/DealDetailScreen';
import DealFormScreen from '../../views/Sales/DealFormScreen';
import InvoiceDetailScreen from '../../views/Sales/InvoiceDetailScreen';
import InvoiceFormScreen from '../../views/Sales/InvoiceFormScreen';
import LeadConversionScreen from '../../views/Sales/LeadConversionScreen';
import LeadDetailScreen from '../../views/Sales/LeadDetailScreen';
import LeadFormScreen from '../../views/Sales/LeadFormScreen';
import PaymentFormScreen from '../../views/Sales/PaymentFormScreen';
import QuotationDetailScreen from '../../views/Sales/QuotationDetailScreen';
import QuotationFormScreen from '../../views/Sales/QuotationFormScreen';
import SignatureScreen from '../../views/Signing/SignatureScreen';
import type { ScreenMap } from '../ScreenStack';

export const salesScreens: ScreenMap<SalesRoutes> = {
  BillingProfile: { component: BillingProfileScreen, isForm: true },
  Customers: { component: CustomerListScreen },
  CustomerDetail: { component: CustomerDetailScreen },
  CustomerForm: { component: CustomerFormScreen, isForm: true },
  CustomerMail: { component: CustomerMailScreen, isForm: true },
  CustomerPaymentForm: { component: CustomerPaymentFormScreen, isForm: true },
  LeadDetail: { component: LeadDetailScreen },
  LeadForm: { component: LeadFormScreen, isForm: true },
  LeadConversion: { component: LeadConversionScreen, isForm: true },
  DealDetail: { component: DealDetailScreen },
  DealForm: { component: DealFormScreen, isForm: true },
  QuotationDetail: { component: QuotationDetailScreen },
  QuotationForm: { component: QuotationFormScreen, isForm: true },
  InvoiceDetail: { component: InvoiceDetailScreen },
  InvoiceForm: { component: InvoiceFormScreen, isForm: true },
  PaymentForm: { component: PaymentFormScreen, isForm: true },
  Signature: { component: SignatureScreen, isForm: true },
};
