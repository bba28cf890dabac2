falada: f ax0 l aa1 d ax0
jorinda: jh ao0 r ih1 n d ax0
joringel: jh ao0 r ih1 ng g ax0 l
rumpelstiltskin: r ah1 m p ax0 l s t ih1 l t s k ih0 n
thumbelina: th ah1 m b ax0 l iy1 n ax0
trina: t r iy1 n ax0
lir: l ih1 r
brigid: b r ih1 jh ih0 d
oisin: ow0 sh iy1 n
fo: f ow1
fum: f ah1 m
pedlar: p eh1 d l er0
swaffham: s w aa1 f ax0 m
kow: k aw1
canute: k ax0 n uw1 t
