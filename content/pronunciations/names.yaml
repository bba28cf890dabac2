carabas: k ae1 r ax0 b ae0 s
che: ch ah1
chong: ch uh1 ng
duan: d w aa1 n
elena: ih0 l ey1 n ax0
gessler: g eh1 s l er0
gotham: g ow1 t ax0 m
holle: hh aa1 l ax0
icarus: ih1 k er0 ax0 s
kan: k aa1 n
laba: l aa1 b aa1
masha: m aa1 sh ax0
nottingham: n aa1 t ih0 ng ax0 m
oedipus: eh1 d ax0 p ax0 s
piraeus: p ay0 r iy1 ax0 s
po: p w ao1
raman: r aa1 m ax0 n
rapunzel: r ax0 p ah1 n z ax0 l
rong: r uh1 ng
saltan: s aa0 l t aa1 n
taro: t aa1 r ow0
tong: t uh1 ng
yaga: y ax0 g aa1
