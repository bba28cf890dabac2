alyona: ae0 l y ow1 n ax0
atri: aa1 t r iy0
befana: b ey0 f aa1 n ax0
brigid: b r ih1 jh ih0 d
canute: k ax0 n uw1 t
emelya: y ax0 m eh1 l y ax0
espen: eh1 s p ax0 n
falada: f ax0 l aa1 d ax0
finist: f ih1 n ih0 s t
fo: f ow1
fum: f ah1 m
halvor: hh aa1 l v ao0 r
idun: iy1 d uw0 n
jorinda: jh ao0 r ih1 n d ax0
joringel: jh ao0 r ih1 ng g ax0 l
koschei: k aa0 sh ch ey1
kow: k aw1
lir: l ih1 r
loki: l ow1 k iy0
marushka: m ax0 r uw1 sh k ax0
oisin: ow0 sh iy1 n
pedlar: p eh1 d l er0
rumpelstiltskin: r ah1 m p ax0 l s t ih1 l t s k ih0 n
sadko: s ae1 d k ow0
schilda: sh ih1 l d ax0
sif: s ih1 f
sivka: s iy1 f k ax0
swaffham: s w aa1 f ax0 m
thumbelina: th ah1 m b ax0 l iy1 n ax0
trina: t r iy1 n ax0
vasilisa: v ae0 s ih0 l iy1 s ax0
