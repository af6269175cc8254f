import { FAX } from '@/domain/contacts/entries';
import type { ColumnRole } from '@/types/contacts/files';

const WHOSE =
  '(business|work|office|company|companymain|home|mobile|cell|other|primary|secondary|alternate|main|contact|personal|direct|car)?';
const WHOSE_KO =
  '(추가|회사|직장|근무처|근무지|본사|사무실|사업장|거래처|집|자택|기타|대표|담당자|개인|직통|일반|유선|기본|업무용?|보조){0,2}';

/** Each is matched against a whole heading, in lower case and without spaces, digits or punctuation. */
const PATTERNS: Record<ColumnRole, string[]> = {
  name: [
    '(full|display|contact|customer|client)?name',
    'contact(person)?',
    '이름|성명|성함|고객명|담당자(명|이름|성명)?',
  ],
  familyName: ['(last|family|sur)name', '성'],
  givenName: ['(first|given|fore)name'],
  middleName: ['(middle|additional)name', '중간이름'],
  phone: [
    `${WHOSE}(phone|telephone|tel|mobile|cell|hp)(number|no|value)?s?${WHOSE}`,
    'contact(number|no)',
    `${WHOSE_KO}(휴대폰|휴대전화|핸드폰|이동전화|모바일|전화|연락처)(번호)?`,
    '(회사|집|기타|대표|직통)번호',
  ],
  email: [`${WHOSE}e?mail(address|addresses|value|s)?${WHOSE}`, `${WHOSE_KO}(이메일|e?메일|전자메일|전자우편)(주소)?`],
  orgName: [
    '(company|organi[sz]ation|org|employer)(name)?|(business|registered|account)name',
    '(회사|회사소속|소속|상호|업체|거래처|법인|기업|직장)(명|이름)?',
  ],
  title: ['(job|organi[sz]ation)?title|position', '(직책|직위|직함|직급)+'],
  representative: ['representative(name)?|ceo', '대표(자|자명|자성명|이사)?'],
  businessNumber: ['business(registration|reg)?(number|no)|registration(number|no)|brn', '사업자(등록)?번호'],
  industry: ['industry', '(업종|업태|종목)+'],
  address: [
    `${WHOSE}address(formatted)?`,
    '(business)?(street|streetaddress|city|state|postalcode|zip|zipcode|country|countryregion)',
    `${WHOSE_KO}(상세)?(주소(번지)?|소재지)`,
    '근무[지처](구군시|시도)',
  ],
  memo: ['memo|notes?|comments?|remarks?', '메모|비고|참고'],
  type: ['contacttype', '연락처유형'],
  groups: ['groups?|labels|categories|groupmembership', '(추가)?그룹명?|범주(항목)?'],
};

const MATCHERS = Object.entries(PATTERNS).map(
  ([role, patterns]) => [role as ColumnRole, new RegExp(`^(${patterns.join('|')})$`)] as const,
);

const FURTHER_EMPLOYER = /^organization [2-9]/i;

export const simplified = (heading: string) => heading.normalize('NFKC').toLowerCase().replace(/\P{L}/gu, '');

function roleOf(heading: string) {
  if (FAX.test(heading) || FURTHER_EMPLOYER.test(heading)) return null;
  const spellings = [simplified(heading), simplified(heading.replace(/\([^()]*\)|\[[^[\]]*\]/g, ''))];
  return MATCHERS.find(([, matcher]) => spellings.some((spelling) => matcher.test(spelling)))?.[0] ?? null;
}

/** What each column holds, going by its heading and by the headings beside it. */
export function rolesOf(headings: string[]): (ColumnRole | null)[] {
  const words = headings.map(simplified);
  const roles = headings.map(roleOf);
  const lacksGivenName = roles.includes('familyName') && !roles.includes('givenName');
  const hasJobTitle = words.includes('jobtitle');
  return roles.map((role, column) => {
    if (lacksGivenName && (words[column] === '이름' || words[column] === 'name')) return 'givenName';
    // Outlook's "Title" is Mr. or Dr.
    return hasJobTitle && words[column] === 'title' ? null : role;
  });
}
