export type LetterTable = Record<string, string>;

/** Reads pairs such as `ß=ss`, apart by white space. */
export function letterTable(pairs: string): LetterTable {
  return Object.fromEntries(
    pairs
      .trim()
      .split(/\s+/)
      .map((pair) => pair.split('=')),
  );
}

/** Lower-case letters that Unicode decomposition does not bring to a–z. */
export const PLAIN_LETTERS = letterTable(`
  ß=ss ł=l ø=o đ=d ı=i æ=ae œ=oe ð=d þ=th ħ=h ŧ=t ŋ=n ə=e ʼ= ʻ= ʹ=
  α=a β=v γ=g δ=d ε=e ζ=z η=i θ=th ι=i κ=k λ=l μ=m ν=n ξ=x ο=o π=p ρ=r σ=s ς=s τ=t υ=y φ=f χ=ch ψ=ps ω=o
  ου=ou αυ=av ευ=ev
  а=a б=b в=v г=g ґ=g д=d ђ=dj е=e є=ye ж=zh з=z ѕ=dz и=i і=i ј=j к=k л=l љ=lj м=m н=n њ=nj о=o п=p р=r
  с=s т=t ћ=c у=u ф=f х=h ц=ts ч=ch џ=dz ш=sh щ=sht ъ=a ы=y ь= э=e ю=yu я=ya
  ა=a ბ=b გ=g დ=d ე=e ვ=v ზ=z თ=t ი=i კ=k ლ=l მ=m ნ=n ო=o პ=p ჟ=zh რ=r ს=s ტ=t უ=u ფ=p ქ=k ღ=gh ყ=q შ=sh
  ჩ=ch ც=ts ძ=dz წ=ts ჭ=ch ხ=kh ჯ=j ჰ=h
`);

/** Other habits of writing a letter without its own key. Each is applied to a whole text. */
export const OTHER_HABITS = [
  // German and Nordic digraphs, Greek by sound, and Ukrainian.
  letterTable(`
    ä=ae ö=oe ü=ue ø=oe å=aa æ=a đ=dj
    χ=h υ=i φ=ph
    г=h и=y х=kh щ=shch я=ia ю=iu є=ie ъ=u
  `),
  // The Latin alphabet of Serbian and Macedonian, without its accents.
  letterTable('ж=z ц=c ч=c ш=s ђ=d'),
];
