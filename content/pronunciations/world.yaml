afanti: aa0 f aa1 n t iy0
akbar: aa1 k b aa0 r
anansi: ah0 n aa1 n s iy0
arachne: ah0 r ae1 k n iy0
ariadne: ae2 r iy0 ae1 d n iy0
arion: ah0 r ay1 ah0 n
arjuna: aa1 r jh uh0 n ah0
atalanta: ae2 t ah0 l ae1 n t ah0
baobab: b ey1 ow0 b ae2 b
birbal: b ih1 r b aa0 l
callisto: k ah0 l ih1 s t ow0
daedalus: d eh1 d ah0 l ah0 s
demeter: d ih0 m iy1 t er0
ganesha: g ah0 n ey1 sh ah0
heungbu: hh ah1 ng b uw0
ikkyu: iy1 k y uw0
juha: jh uw1 hh aa0
kaguya: k aa0 g uw1 y aa0
kasim: k aa1 s ih0 m
lambikin: l ae1 m ih0 k ih0 n
leto: l iy1 t ow0
minos: m ay1 n aa0 s
minotaur: m ih1 n ah0 t ao2 r
momotaro: m ow2 m ow0 t aa1 r ow0
morgiana: m ao2 r jh iy0 aa1 n ah0
nasreddin: n aa2 s r eh0 d iy1 n
nolbu: n ow1 l b uw0
penelope: p ah0 n eh1 l ah0 p iy0
persephone: p er0 s eh1 f ah0 n iy0
perseus: p er1 s iy0 ah0 s
persimmon: p er0 s ih1 m ah0 n
phaethon: f ey1 ah0 th ah0 n
scheherazade: sh ah0 hh eh2 r ah0 z aa1 d
sisyphus: s ih1 s ah0 f ah0 s
theseus: th iy1 s iy0 ah0 s
ungalli: uh0 ng g aa1 l iy0
urashima: uh2 r aa0 sh iy1 m aa0
vishnu: v ih1 sh n uw0
