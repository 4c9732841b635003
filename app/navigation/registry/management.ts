import { FuelGrades } from '@/features/catalogue/screens/FuelGrades';
import { ProductsSection } from '@/features/catalogue/screens/ProductsSection';
import { CustomersSection } from '@/features/customers/screens/CustomersSection';
import { ImportSection } from '@/features/imports/screens/ImportSection';
import { CouponsSection } from '@/features/promotions/screens/CouponsSection';
import { RulesSection } from '@/features/promotions/screens/RulesSection';
import type { Registry } from '../Registry';

const managing = { group: 'manage', role: 'admin', needs: ['password'] } as const;

export const management: Registry = {
  settings: [
    { ...managing, id: 'fuel-prices', title: 'catalogue:grades.title', icon: 'gas-station-outline', component: FuelGrades },
    { ...managing, id: 'products', title: 'catalogue:products.title', icon: 'package-variant-closed', component: ProductsSection },
    { ...managing, id: 'rules', title: 'promotions:rule.title', icon: 'sale-outline', component: RulesSection },
    { ...managing, id: 'coupons', title: 'promotions:coupon.title', icon: 'ticket-percent-outline', component: CouponsSection },
    { ...managing, id: 'customers', title: 'customers:title', icon: 'account-group-outline', component: CustomersSection },
    { ...managing, id: 'import', title: 'imports:title', icon: 'file-upload-outline', component: ImportSection },
  ],
};
